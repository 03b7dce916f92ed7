<figure>
    <img
        src="/images/late-swimmer.png"
        width="1200"
        height="800"
        alt="A swimmer in a red cap crosses a pool, seen from above"
    />
    <figcaption>Twenty-five metres. It is further than it looks.</figcaption>
</figure>
<p>
    For fifty years I was the man who minded the towels. I was very good at it. I have minded towels
    beside some of the loveliest water in Europe, and I had a range of explanations, involving my
    ears, that I had almost come to believe. My own children were grown up before they worked out
    that I could not swim.
</p>
<p>
    Then my granddaughter, who is four, stood on the edge of a hotel pool with her arms out and
    shouted, “Grandad, catch me,” and I had to say that Grandad was busy with the towels. In
    September I went to the municipal baths and asked, in the voice of someone at a chemist’s,
    whether they had anything for adults.
</p>
<h2>The shallow end</h2>
<p>
    There were six of us, on Tuesdays at eight, after the children had gone. We included a bus
    driver, a retired magistrate and a woman who had served twelve years in the merchant navy. We
    stood in water up to our waists with our arms folded, like people waiting for a delayed train.
    Our teacher, Kezia, was twenty-two.
</p>
<p>
    I had expected to be shown what to do with my arms. Instead we spent three weeks blowing
    bubbles. Kezia’s view is that frightened people do not have trouble breathing in; they have
    trouble breathing out. They take a breath and keep it, and then try to take another on top. So
    we bent over, the magistrate and I, and put our faces in the water and hummed. It struck me on
    the way home that I had been doing the other thing, on dry land, for most of my career.
</p>
<p>
    I should say that I am used to being competent. By my age one has arranged matters so as never
    to do anything for the first time. I had forgotten the hot ears, the instruction that is
    perfectly clear and that the body simply declines to pass on. I had also forgotten what it is to
    be praised for almost nothing. When I picked a rubber ring off the bottom, in three feet of
    water, five adults applauded, and I thought about it all week.
</p>
<h2>Doing nothing</h2>
<p>
    Floating took me until December. The others went one by one, tipping back and lying there with
    an amazed look, and I went on folding in the middle like a deckchair. I read about it. I could
    have given a short lecture on buoyancy. I tried harder every week, and every week I sank a
    little faster.
</p>
<blockquote>
    <p>
        “You keep trying to hold yourself up,” Kezia said. “That’s the water’s job. You’re doing its
        job for it, and you’re not as good.”
    </p>
</blockquote>
<p>
    She put one hand under the back of my head and told me to look at the ceiling and count the
    lights. My ears went under, and the noise of the building turned into a kind of slow, green
    hush. There were fourteen lights. One had a shuttlecock lodged in it. I was wondering how on
    earth it had got there when I noticed Kezia, some distance away, with both hands in the air.
</p>
<p>
    I do not want to make too much of this. But I had believed all my life, below the level of
    argument, that if I once stopped making an effort I would go straight to the bottom, and it is a
    strange thing to have that disproved on a Tuesday by the county council. It was fortunate that
    my face was already wet.
</p>
<h2>A length</h2>
<p>
    The rest was only work. By February I could do a width, in a style that Kezia described as
    “definitely forwards.” But the pool has a line of dark tiles across it where the floor begins to
    slope away, and I turned back at that line as if it were a wall. She pointed out that I was
    using only the top two feet of the water, and that these were the same at both ends.
</p>
<p>
    I went on the ninth of April, without having planned to. I saw the dark tiles pass underneath me
    and the bottom drop into blue, and I felt the old hand close on my chest. I hummed. The bubbles
    went up past my ears. It came to me that this was what it must be like to fly, slowly and not
    very well, over a valley; and then my fingers hit the wall. It had taken a minute and ten
    seconds. In the next lane a woman of about eighty had done three.
</p>
<p>
    We are going back to the same hotel in July. I have been practising standing in the water with
    my arms out, which is not, I am told, a recognised stroke. Somebody else will have to see to the
    towels.
</p>
